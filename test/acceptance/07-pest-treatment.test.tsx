import { createTestInfestation } from '@test/factories'
import { renderPlantScreen } from '@test/plant-screen-driver'
import { pressButton } from '@test/press-button'
import { screen } from '@testing-library/react-native'

test('check 7: treating a spider mite of severity 3 twice removes it', async () => {
  const app = await renderPlantScreen({ infestations: [createTestInfestation('spiderMite', 3)] })

  await pressButton(app, 'Treat: Spider mites, severity 3 of 5')
  await pressButton(app, 'Treat: Spider mites, severity 1 of 5')

  expect(screen.queryByText('Spider mites')).toBeNull()
  expect(app.services.database.query('SELECT * FROM infestations')).toEqual([])
})
