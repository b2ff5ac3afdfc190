import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import type { FeedbackEvent, FeedbackPlayer } from '../services'

const SOUND_ASSETS: Record<FeedbackEvent, number> = {
  water: require('../../../assets/sounds/water.wav'),
  mist: require('../../../assets/sounds/mist.wav'),
  feed: require('../../../assets/sounds/feed.wav'),
  wipe: require('../../../assets/sounds/wipe.wav'),
  treat: require('../../../assets/sounds/treat.wav'),
  repot: require('../../../assets/sounds/repot.wav'),
  move: require('../../../assets/sounds/move.wav'),
  cutting: require('../../../assets/sounds/cutting.wav'),
  coins: require('../../../assets/sounds/coins.wav'),
  growth: require('../../../assets/sounds/growth.wav'),
  quizCorrect: require('../../../assets/sounds/quiz-correct.wav'),
  quizWrong: require('../../../assets/sounds/quiz-wrong.wav'),
  pet: require('../../../assets/sounds/pet.wav'),
  visitor: require('../../../assets/sounds/visitor.wav'),
}

/** Effects respect the silent switch and mix with the player's music. */
export function createDeviceSound(): FeedbackPlayer {
  const players = new Map<FeedbackEvent, AudioPlayer>()
  setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' }).catch(
    console.warn,
  )

  async function playFromStart(event: FeedbackEvent): Promise<void> {
    const player = players.get(event) ?? createAudioPlayer(SOUND_ASSETS[event])
    players.set(event, player)
    await player.seekTo(0)
    player.play()
  }

  return {
    play(event: FeedbackEvent): void {
      playFromStart(event).catch(console.warn)
    },
  }
}
