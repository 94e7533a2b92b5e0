import type { ReactElement } from 'react'

import type { DevEnvironment } from '../dev-environment'
import { FAULT_MODES, type FaultControls } from '../fault-injector'
import { formatTimestamp, LineList, PanelSection, SelectField } from './panel-controls'

type IntegrationSectionProps = { title: string; service: FaultControls; lines: string[] }

const IntegrationSection = ({ title, service, lines }: IntegrationSectionProps): ReactElement => (
  <PanelSection title={title}>
    <SelectField
      label={`${title} fault`}
      values={FAULT_MODES}
      value={service.getFaultMode()}
      onChange={service.setFaultMode}
    />
    <LineList lines={lines} />
  </PanelSection>
)

export const IntegrationSections = ({ services }: DevEnvironment): ReactElement => {
  const { healthStore, widgetPublisher, liveActivity, notifier, crashReporter } = services
  const activity = liveActivity.getActivity()
  const restText = activity?.rest ? `, rest until ${new Date(activity.rest.endsAt).toLocaleTimeString()}` : ''
  return (
    <>
      <IntegrationSection
        title="Health store"
        service={healthStore}
        lines={healthStore
          .getSamples()
          .map(sample => `${formatTimestamp(sample.startedAt)}: reps ${sample.totalReps}, v${sample.version}`)}
      />
      <IntegrationSection
        title="Widgets"
        service={widgetPublisher}
        lines={widgetPublisher
          .getEntries()
          .map(
            entry =>
              `${formatTimestamp(entry.startsAt)}: ${entry.status}, streak ${entry.streakWeeks}, reps ${entry.weekReps}`
          )}
      />
      <IntegrationSection
        title="Live activity"
        service={liveActivity}
        lines={
          activity ? [`set ${activity.setNumber}/${activity.setCount}, reps ${activity.totalReps}${restText}`] : []
        }
      />
      <IntegrationSection
        title="Alerts"
        service={notifier}
        lines={notifier.getPending().map(({ at, id }) => `${formatTimestamp(at)}: ${id}`)}
      />
      <PanelSection title="Crash reports">
        <LineList lines={crashReporter.getReports().map(report => JSON.stringify(report))} />
      </PanelSection>
    </>
  )
}
