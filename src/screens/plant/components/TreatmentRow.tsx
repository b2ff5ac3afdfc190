import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CARE_STYLES } from '@/components/care-styles'
import { Icon } from '@/components/ui/Icon'
import { canRepot } from '@/domain/care'
import type { Plant } from '@/domain/plant'
import { MAX_SEVERITY } from '@/domain/simulation/pests'
import { PestSprite } from '@/graphics/care/PestSprite'
import type { PlantActions } from '../use-plant-actions'
import { TreatmentButton } from './TreatmentButton'

const SEVERITY_LEVELS = Array.from({ length: MAX_SEVERITY }, (_, index) => index + 1)

function SeverityMarks({ severity }: { severity: number }): ReactElement {
  return (
    <View className="mt-0.5 max-w-24 flex-row gap-0.5">
      {SEVERITY_LEVELS.map((level) => (
        <View
          key={level}
          className={`h-1.5 flex-1 rounded-full border border-pest ${level <= severity ? 'bg-pest' : ''}`}
        />
      ))}
    </View>
  )
}

/** One button for each pest, and Repot while it is on offer. */
export function TreatmentRow({
  plant,
  actions,
}: {
  plant: Plant
  actions: PlantActions
}): ReactElement | null {
  const { t } = useTranslation(['plant', 'common'])
  const buttonCount = plant.infestations.length + (canRepot(plant) ? 1 : 0)
  if (buttonCount === 0) return null
  const hasPictures = buttonCount <= 2
  return (
    <View className="flex-row flex-wrap gap-2">
      {plant.infestations.map(({ pest, severity }) => (
        <TreatmentButton
          key={pest}
          careType="treat"
          label={t('treatments.treatLabel', {
            pest: t(`common:pests.${pest}`),
            severity,
            maxSeverity: MAX_SEVERITY,
          })}
          detail={t(`common:pests.${pest}`)}
          picture={hasPictures && <PestSprite pest={pest} scale={3} />}
          marks={<SeverityMarks severity={severity} />}
          hint={actions.getHint({ type: 'treat', pest })}
          onPress={() => actions.giveCare({ type: 'treat', pest })}
        />
      ))}
      {canRepot(plant) && (
        <TreatmentButton
          careType="repot"
          label={t('common:care.repot')}
          detail={t('treatments.repotDetail')}
          picture={
            hasPictures && (
              <Icon name={CARE_STYLES.repot.icon} size={28} color={CARE_STYLES.repot.accent} />
            )
          }
          hint={actions.getHint({ type: 'repot' })}
          onPress={() => actions.giveCare({ type: 'repot' })}
        />
      )}
    </View>
  )
}
