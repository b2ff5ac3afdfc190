import type { AppLifecycle } from '@/services/services'

export interface FakeAppLifecycle extends AppLifecycle {
  emit(isForeground: boolean): void
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners = new Set<(isForeground: boolean) => void>()
  return {
    subscribe(listener: (isForeground: boolean) => void): () => void {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    emit(isForeground: boolean): void {
      for (const listener of listeners) listener(isForeground)
    },
  }
}
