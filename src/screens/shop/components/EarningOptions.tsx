import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/components/ui/ListRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { CORRECT_ANSWER_COINS } from '@/domain/quiz'
import { RESCUE_REWARD_COINS } from '@/domain/rescue'
import { PixelIcon } from '@/graphics/sprites/PixelIcon'

export function EarningOptions(): ReactElement {
  const { t } = useTranslation('shop')
  return (
    <RowGroup title={t('earn.title')}>
      <ListRow
        title={t('earn.quiz.title')}
        subtitle={t('earn.quiz.subtitle', { count: CORRECT_ANSWER_COINS })}
        leading={<PixelIcon name="quiz-book" size={48} />}
        onPress={() => router.navigate('/quiz')}
      />
      <ListRow
        title={t('earn.achievements.title')}
        subtitle={t('earn.achievements.subtitle')}
        leading={<PixelIcon name="trophy" size={48} />}
        onPress={() => router.navigate('/achievements')}
      />
      <ListRow
        title={t('earn.night.title')}
        subtitle={t('earn.night.subtitle')}
        leading={<PixelIcon name="moon" size={48} />}
        onPress={() => router.navigate('/night-garden')}
      />
      <ListRow
        title={t('earn.rescue.title')}
        subtitle={t('earn.rescue.subtitle', { count: RESCUE_REWARD_COINS })}
        leading={<PixelIcon name="rescue-box" size={48} />}
        onPress={() => router.navigate('/')}
      />
    </RowGroup>
  )
}
