import type { SQLiteDatabase } from 'expo-sqlite'
import type { Services } from '@/services/services'

/**
 * `open` rejects `openDatabase`. `write` makes SQLite refuse every write. `render` throws when a
 * component reads `speciesPhotos`, which the species page does.
 */
export const FAULTS = ['open', 'write', 'render'] as const
export type Fault = (typeof FAULTS)[number]

export interface FaultInjector {
  services: Services
  getFault(): Fault | null
  /** With `null` the services work again, so Retry succeeds. */
  setFault(fault: Fault | null): void
}

export function createFaultInjector(baseServices: Services): FaultInjector {
  let activeFault: Fault | null = null
  let database: SQLiteDatabase | undefined

  function applyWriteFault(): void {
    database?.execSync(`PRAGMA query_only = ${activeFault === 'write'}`)
  }

  const services: Services = {
    ...baseServices,
    async openDatabase(): Promise<SQLiteDatabase> {
      if (activeFault === 'open') throw new Error("openDatabase failed: fault is 'open'")
      database = await baseServices.openDatabase()
      applyWriteFault()
      return database
    },
  }
  // Babel compiles a spread to `Object.assign`, which would evaluate a getter in the literal once.
  Object.defineProperty(services, 'speciesPhotos', {
    get(): Services['speciesPhotos'] {
      if (activeFault === 'render') throw new Error("speciesPhotos failed: fault is 'render'")
      return baseServices.speciesPhotos
    },
  })

  return {
    services,
    getFault: () => activeFault,

    setFault(fault: Fault | null): void {
      activeFault = fault
      applyWriteFault()
    },
  }
}
