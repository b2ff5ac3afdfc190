import {
  type ComponentRef,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useBottomInset } from '@/components/ui/bottom-inset'
import { getRoomViewport } from '@/graphics/room/room-geometry'
import { ROOM_HEIGHT } from '@/graphics/room/room-layout'
import { useGame } from '@/store/game-context'
import { getCompatibleSlotIds } from '../room-item'
import { type DropZone, getSlotRect } from '../slot-targets'
import type { Selection } from '../use-selection'
import { DragPreview } from './DragPreview'
import { EmptyRoomCard } from './EmptyRoomCard'
import { PetNotice } from './PetNotice'
import { RoomStage } from './RoomStage'
import { type RoomModal, RoomToolbar } from './RoomToolbar'
import { SelectionPanel } from './SelectionPanel'
import { Tray } from './Tray'

/** Points that the scene leaves free, so that the toolbar is visible without scrolling. */
const TOOLBAR_HEIGHT = 52

interface RoomEditorProps {
  selection: Selection
  onOpenModal(modal: RoomModal): void
  onChangePot(plantId: string): void
}

/** Lays out the scene, the toolbar, the tray and the selection's panel, and measures drop zones. */
export function RoomEditor({ selection, onOpenModal, onChangePot }: RoomEditorProps): ReactElement {
  const windowSize = useWindowDimensions()
  const [size, setSize] = useState({ width: windowSize.width, height: windowSize.height })
  const [panelHeight, setPanelHeight] = useState(0)
  const bottomInset = useBottomInset()
  const windowSide = useGame((game) => game.room.windowSide)
  const stageRef = useRef<ComponentRef<typeof View>>(null)
  const panelRef = useRef<ComponentRef<typeof View>>(null)
  const { item, isDragging, dragValues } = selection
  const viewport = getRoomViewport(
    size.width,
    Math.max(ROOM_HEIGHT, size.height - bottomInset - TOOLBAR_HEIGHT),
  )

  const measureDropZones = useEffectEvent(() => {
    if (!item) return
    stageRef.current?.measure((_x, _y, _width, _height, stageX, stageY) => {
      const slotZones = getCompatibleSlotIds(item).map((target): DropZone => {
        const rect = getSlotRect(target, windowSide, viewport)
        return { ...rect, x: stageX + rect.x, y: stageY + rect.y, target }
      })
      panelRef.current?.measure((_left, _top, width, _panelHeight, x, y) => {
        const trayZone: DropZone = { x, y, width, height: windowSize.height - y, target: 'tray' }
        dragValues.dropZones.set([trayZone, ...slotZones])
      })
    })
  })
  useEffect(() => {
    if (isDragging) measureDropZones()
  }, [isDragging])

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <ScrollView scrollEnabled={!isDragging} alwaysBounceVertical={false}>
        <View className="gap-3" style={{ paddingBottom: bottomInset }}>
          <View>
            <RoomStage ref={stageRef} viewport={viewport} selection={selection} />
            {!item && <EmptyRoomCard />}
          </View>
          <View
            aria-hidden={item !== null}
            collapsable={false}
            className="gap-3"
            style={{ minHeight: item ? panelHeight : 0 }}
          >
            <PetNotice onSelectPlant={(id) => selection.selectItem({ kind: 'plant', id })} />
            <RoomToolbar onOpen={onOpenModal} />
            <Tray selection={selection} />
            {/* An opaque sibling hides the tray and blocks new touches. A drag from the tray needs
                its ancestors to stay mounted, opaque and touchable until the gesture ends. */}
            {item && <View className="absolute inset-x-0 -top-3 -bottom-4 bg-background" />}
          </View>
        </View>
      </ScrollView>
      {item && (
        <View
          pointerEvents="box-none"
          className="absolute inset-0 px-3"
          style={{ paddingBottom: bottomInset }}
        >
          {/* A short screen lifts the panel over the scene, except in a drag, which cannot scroll. */}
          <View
            pointerEvents="none"
            className={isDragging ? 'mb-3' : 'mb-3 shrink'}
            style={{ height: viewport.height }}
          />
          <View
            ref={panelRef}
            onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
          >
            <SelectionPanel item={item} selection={selection} onChangePot={onChangePot} />
          </View>
        </View>
      )}
      {item && isDragging && <DragPreview item={item} pointer={dragValues.pointer} />}
    </View>
  )
}
