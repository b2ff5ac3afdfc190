import { eq, sql } from 'drizzle-orm'
import type { Infestation, Plant } from '@/domain/plant'
import type { Database } from './database'
import { infestations, plants } from './schema'
import { prepareRowWriter } from './statements'

export interface PlantQueries {
  readPlants(): Map<string, Plant>
  writePlant(plant: Plant): void
  /** Also deletes the plant's infestations, journal, slot and celebration. */
  deletePlant(plantId: string): void
}

export function createPlantQueries(database: Database): PlantQueries {
  const writePlantRow = prepareRowWriter(database, plants, plants.id)
  const writeInfestationRow = prepareRowWriter(database, infestations)
  const deleteInfestations = database
    .delete(infestations)
    .where(eq(infestations.plantId, sql.placeholder('plantId')))
    .prepare()

  return {
    readPlants(): Map<string, Plant> {
      const infestationRows = database.select().from(infestations).orderBy(sql`rowid`).all()
      const infestationsByPlantId = new Map<string, Infestation[]>()
      for (const { plantId, ...infestation } of infestationRows) {
        infestationsByPlantId.set(plantId, [
          ...(infestationsByPlantId.get(plantId) ?? []),
          infestation,
        ])
      }
      const rows = database.select().from(plants).orderBy(sql`rowid`).all()
      return new Map(
        rows.map((row) => [
          row.id,
          { ...row, infestations: infestationsByPlantId.get(row.id) ?? [] },
        ]),
      )
    },

    writePlant(plant: Plant): void {
      writePlantRow(plant)
      deleteInfestations.run({ plantId: plant.id })
      for (const infestation of plant.infestations) {
        writeInfestationRow({ ...infestation, plantId: plant.id })
      }
    },

    deletePlant(plantId: string): void {
      database.delete(plants).where(eq(plants.id, plantId)).run()
    },
  }
}
