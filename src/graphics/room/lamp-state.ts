export type LampState = 'notOwned' | 'off' | 'on'
