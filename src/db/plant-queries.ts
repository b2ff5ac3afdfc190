import { eq, sql } from 'drizzle-orm'
import type { Infestation, Plant } from '@/domain/plant'
import type { Database } from './database'
import { infestations, plants } from './schema'
import { prepareRowsWriter } from './statements'

export interface PlantQueries {
  readPlants(): Map<string, Plant>
  /** A parent must be stored already, or be in `changedPlants`. */
  writePlants(changedPlants: readonly Plant[]): void
  /** Also deletes the plant's infestations, journal, slot and celebration. */
  deletePlant(plantId: string): void
}

export function createPlantQueries(database: Database): PlantQueries {
  const writePlantRows = prepareRowsWriter(database, plants, plants.id)
  const writeInfestationRows = prepareRowsWriter(database, infestations)
  const deleteInfestations = database
    .delete(infestations)
    .where(
      sql`${infestations.plantId} in (select value from json_each(${sql.placeholder('plantIds')}))`,
    )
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

    writePlants(changedPlants: readonly Plant[]): void {
      if (changedPlants.length === 0) return
      writePlantRows(changedPlants)
      deleteInfestations.run({ plantIds: JSON.stringify(changedPlants.map(({ id }) => id)) })
      writeInfestationRows(
        changedPlants.flatMap((plant) =>
          plant.infestations.map((infestation) => ({ ...infestation, plantId: plant.id })),
        ),
      )
    },

    deletePlant(plantId: string): void {
      database.delete(plants).where(eq(plants.id, plantId)).run()
    },
  }
}
