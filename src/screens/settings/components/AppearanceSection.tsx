import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BackgroundPicker } from '@/components/BackgroundPicker'
import { LanguagePicker } from '@/components/LanguagePicker'
import { Button } from '@/components/ui/Button'
import { ListRow } from '@/components/ui/ListRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { Sheet } from '@/components/ui/Sheet'
import { LANGUAGE_NAMES } from '@/i18n/language-names'
import { useGame } from '@/store/game-context'
import { findSwatchId } from '@/theme/swatches'

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation(['settings', 'common'])
  const language = useGame((state) => state.settings.language)
  const swatchId = useGame((state) => findSwatchId(state.settings.backgroundColor))
  const [openSheet, setOpenSheet] = useState<'language' | 'background' | null>(null)
  const closeSheet = (): void => setOpenSheet(null)

  return (
    <>
      <RowGroup title={t('appearance.title')}>
        <ListRow
          testID="language-row"
          icon="translate"
          accent="water"
          title={t('appearance.language')}
          subtitle={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          testID="background-row"
          icon="palette"
          accent="health"
          title={t('appearance.background')}
          subtitle={swatchId && t(`swatches.${swatchId}`)}
          onPress={() => setOpenSheet('background')}
        />
      </RowGroup>
      <Sheet
        title={t('appearance.language')}
        isVisible={openSheet === 'language'}
        onClose={closeSheet}
      >
        <LanguagePicker onChange={closeSheet} />
      </Sheet>
      <Sheet
        title={t('appearance.background')}
        isVisible={openSheet === 'background'}
        onClose={closeSheet}
        footer={<Button label={t('common:buttons.done')} onPress={closeSheet} />}
      >
        <BackgroundPicker />
      </Sheet>
    </>
  )
}
