import AsyncStorage from '@react-native-async-storage/async-storage'
import {
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
  type WidgetTaskHandler,
} from 'react-native-android-widget'

import { getWidgetEntry } from '@/mobile/domain/widget/widget-entries'
import type { WidgetSnapshot } from '@/mobile/domain/widget/widget-snapshot'
import { TodayWidget } from '@/mobile/widgets/android/today-widget'
import { buildWidgetContent, type WidgetSize } from '@/mobile/widgets/widget-content'
import widgetNames from '@/mobile/widgets/widget-names.json'

import type { WidgetPublisher } from '../widget-publisher'

/** The headless task reads this copy of the snapshot, so that it never opens or migrates the database. */
const SNAPSHOT_KEY = 'upfold.widget-snapshot'

const renderSnapshot = (
  snapshot: WidgetSnapshot | null,
  { widgetName, width, height }: WidgetInfo
): WidgetRepresentation => {
  const size: WidgetSize = widgetName === widgetNames.android.medium ? 'medium' : 'small'
  const props = { content: buildWidgetContent(snapshot && getWidgetEntry(snapshot, Date.now())), size, width, height }
  return { light: <TodayWidget {...props} colorScheme="light" />, dark: <TodayWidget {...props} colorScheme="dark" /> }
}

/** Version 1.0 stored `cooldownEndsAt` as `lockEndsAt`, and the task can run before the updated app has. */
const parseSnapshot = (json: string): WidgetSnapshot => {
  const { lockEndsAt = null, ...snapshot } = JSON.parse(json) as WidgetSnapshot & { lockEndsAt?: number | null }
  return { ...snapshot, cooldownEndsAt: snapshot.cooldownEndsAt ?? lockEndsAt }
}

export const androidWidgetPublisher: WidgetPublisher = {
  publishSnapshot: async snapshot => {
    await (snapshot
      ? AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot))
      : AsyncStorage.removeItem(SNAPSHOT_KEY))
    await Promise.all(
      Object.values(widgetNames.android).map(widgetName =>
        requestWidgetUpdate({ widgetName, renderWidget: widgetInfo => renderSnapshot(snapshot, widgetInfo) })
      )
    )
  },
}

/** Android has no timeline. It runs this task when a widget is added or resized, and about every 30 minutes. */
export const handleWidgetTask: WidgetTaskHandler = async ({ widgetInfo, renderWidget }) => {
  const snapshotJson = await AsyncStorage.getItem(SNAPSHOT_KEY)
  renderWidget(renderSnapshot(snapshotJson === null ? null : parseSnapshot(snapshotJson), widgetInfo))
}
