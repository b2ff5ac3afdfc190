import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { PlantNameField } from '@/components/PlantNameField'
import { Button } from '@/components/ui/Button'
import { Sheet } from '@/components/ui/Sheet'
import type { Plant } from '@/domain/plant'
import { renamePlant } from '@/domain/plant-edits'
import { useDispatch } from '@/store/game-context'

interface RenameSheetProps {
  plant: Plant
  isVisible: boolean
  onClose(): void
}

export function RenameSheet({ plant, isVisible, onClose }: RenameSheetProps): ReactElement {
  const { t } = useTranslation(['plant', 'common'])
  const dispatch = useDispatch()
  // The draft outlives the sheet, so that closing it by accident loses no typing.
  const [draftName, setDraftName] = useState<string | null>(null)
  const [isSubmitted, setIsSubmitted] = useState(false)
  const name = draftName ?? plant.name

  function saveName(): void {
    setIsSubmitted(true)
    dispatch(renamePlant, { plantId: plant.id, name }, () => {
      setDraftName(null)
      setIsSubmitted(false)
      onClose()
    })
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('rename.title')}
      footer={<Button testID="save-name" label={t('common:buttons.save')} onPress={saveName} />}
    >
      <PlantNameField
        autoFocus
        value={name}
        onChangeText={setDraftName}
        onSubmit={saveName}
        isSubmitted={isSubmitted}
      />
    </Sheet>
  )
}
