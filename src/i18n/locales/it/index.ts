import achievements from './achievements.json'
import adopt from './adopt.json'
import alerts from './alerts.json'
import away from './away.json'
import backup from './backup.json'
import common from './common.json'
import firstRun from './firstRun.json'
import items from './items.json'
import journal from './journal.json'
import memorial from './memorial.json'
import night from './night.json'
import pause from './pause.json'
import plant from './plant.json'
import questions from './questions.json'
import quiz from './quiz.json'
import rescue from './rescue.json'
import room from './room.json'
import settings from './settings.json'
import shelf from './shelf.json'
import shop from './shop.json'
import species from './species.json'
import speciesDetail from './speciesDetail.json'
import voice from './voice.json'

export const tables = {
  common,
  firstRun,
  settings,
  shelf,
  adopt,
  plant,
  speciesDetail,
  species,
  voice,
  room,
  shop,
  items,
  quiz,
  questions,
  night,
  rescue,
  away,
  alerts,
  pause,
  journal,
  memorial,
  achievements,
  backup,
}
