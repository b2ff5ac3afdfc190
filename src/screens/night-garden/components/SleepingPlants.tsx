import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { SpeechBubble } from '@/components/SpeechBubble'
import { announceMessage } from '@/components/ui/announce'
import { PLANT_SLOT_IDS, type PlantSlotId } from '@/content/room-slots'
import { getPlantFrame, getViewportRect, type RoomViewport } from '@/graphics/room/room-geometry'
import type { Rect } from '@/graphics/room/room-layout'
import { useGame } from '@/store/game-context'
import { SWATCHES } from '@/theme/swatches'
import { ThemeProvider } from '@/theme/theme-context'

const SPEECH_DURATION_MS = 4000
const BUBBLE_WIDTH = 200
const BUBBLE_MARGIN = 8
/** Adjacent plant frames overlap, so a target covers only this share of its frame's width. */
const TARGET_WIDTH_RATIO = 0.75

interface Speech {
  text: string
  rect: Rect
}

interface SleepingPlantButtonProps {
  slotId: PlantSlotId
  viewport: RoomViewport
  onSpeak(speech: Speech): void
}

function SleepingPlantButton({
  slotId,
  viewport,
  onSpeak,
}: SleepingPlantButtonProps): ReactElement | null {
  const { t } = useTranslation(['night', 'voice'])
  const windowSide = useGame((game) => game.room.windowSide)
  const plant = useGame((game) => game.plants.get(game.room.plantSlots[slotId] ?? ''))
  if (plant?.status !== 'active') return null

  const rect = getViewportRect(getPlantFrame(slotId, windowSide), viewport)
  const width = rect.width * TARGET_WIDTH_RATIO
  return (
    <Pressable
      role="button"
      aria-label={t('sleepingPlant', { name: plant.name })}
      testID={`sleeping-${slotId}`}
      onPress={() => onSpeak({ text: t(`voice:${plant.personality}.asleep`), rect })}
      className="absolute rounded-md active:bg-coin active:opacity-20"
      style={{ left: rect.x + (rect.width - width) / 2, top: rect.y, width, height: rect.height }}
    />
  )
}

function AnchoredBubble({
  text,
  rect,
  viewport,
}: Speech & { viewport: RoomViewport }): ReactElement {
  const { fontScale } = useWindowDimensions()
  const language = useGame((game) => game.settings.language)
  const width = Math.min(BUBBLE_WIDTH * fontScale, viewport.width - 2 * BUBBLE_MARGIN)
  const speakerX = rect.x + rect.width / 2
  const maxLeft = viewport.width - width - BUBBLE_MARGIN
  const left = Math.min(maxLeft, Math.max(BUBBLE_MARGIN, speakerX - width / 2))
  const tailY = rect.y + rect.height / 4
  return (
    // A bubble taller than `minHeight` extends downwards, so that the scene's top does not clip it.
    <View
      pointerEvents="none"
      className="absolute justify-end"
      style={{ top: BUBBLE_MARGIN, left, width, minHeight: tailY - BUBBLE_MARGIN }}
    >
      {/* The scene is always dark, so the bubble uses a light palette on any background. */}
      <View className="flex-row">
        <ThemeProvider backgroundColor={SWATCHES.meadow} language={language}>
          <SpeechBubble text={text} tailOffset={speakerX - left - width / 2} />
        </ThemeProvider>
      </View>
    </View>
  )
}

/** A control over each plant in the room, and the line of the last one pressed. */
export function SleepingPlants({ viewport }: { viewport: RoomViewport }): ReactElement {
  const [speech, setSpeech] = useState<Speech | null>(null)
  useEffect(() => {
    if (!speech) return
    announceMessage(speech.text)
    const timeout = setTimeout(() => setSpeech(null), SPEECH_DURATION_MS)
    return () => clearTimeout(timeout)
  }, [speech])

  return (
    <>
      {PLANT_SLOT_IDS.map((slotId) => (
        <SleepingPlantButton key={slotId} slotId={slotId} viewport={viewport} onSpeak={setSpeech} />
      ))}
      {speech && <AnchoredBubble {...speech} viewport={viewport} />}
    </>
  )
}
