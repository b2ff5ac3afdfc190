import { createDeviceServices } from '@/services/device/create-device-services'
import { registerDevApp } from './register-dev-app'

registerDevApp(createDeviceServices(), {})
