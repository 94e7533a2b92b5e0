/** What the system shows outside the app: each widget's accessibility label by name, and the live activities. */
export const systemSurfaces = { widgetLabels: new Map<string, string>(), liveActivities: new Set<LiveActivity>() }

/** The extension evaluates a layout as source text, which Babel produces from a function marked `'widget'`. */
const assertCompiled = (layout: unknown) => {
  if (typeof layout !== 'string') throw new TypeError(`layout must be a string, not a ${typeof layout}`)
}

class Widget {
  name: string

  constructor(name: string, layout: unknown) {
    assertCompiled(layout)
    this.name = name
  }

  updateTimeline([{ props }]) {
    systemSurfaces.widgetLabels.set(this.name, props.content.accessibilityLabels.small)
  }
}

class LiveActivity {
  async update() {}

  async end() {
    systemSurfaces.liveActivities.delete(this)
  }
}

class LiveActivityFactory {
  constructor(_name: string, layout: unknown) {
    assertCompiled(layout)
  }

  start() {
    const liveActivity = new LiveActivity()
    systemSurfaces.liveActivities.add(liveActivity)
    return liveActivity
  }

  getInstances() {
    return [...systemSurfaces.liveActivities]
  }
}

export const iosWidgetsModule = { Widget, LiveActivityFactory }

export const androidWidgetModule = {
  getWidgetInfo: async (widgetName: string) => [{ widgetName, widgetId: 1, width: 320, height: 180 }],
  drawWidgetById: ({ dark }, widgetName: string) =>
    void systemSurfaces.widgetLabels.set(widgetName, dark.props.accessibilityLabel),
}
