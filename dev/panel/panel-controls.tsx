import type { PropsWithChildren, ReactElement } from 'react'

export const PanelSection = ({ title, children }: PropsWithChildren<{ title: string }>): ReactElement => (
  <fieldset>
    <legend>{title}</legend>
    {children}
  </fieldset>
)

type SelectFieldProps<Value> = {
  label: string
  values: readonly Value[]
  value: Value
  onChange: (value: Value) => void
}

export const SelectField = <Value extends string>({
  label,
  values,
  value,
  onChange,
}: SelectFieldProps<Value>): ReactElement => (
  <label>
    {label}
    <select value={value} onChange={event => onChange(event.target.value as Value)}>
      {values.map(option => (
        <option key={option}>{option}</option>
      ))}
    </select>
  </label>
)

export const LineList = ({ lines }: { lines: string[] }): ReactElement => <pre>{lines.join('\n') || '(none)'}</pre>

export const formatTimestamp = (time: number): string =>
  new Date(time).toLocaleString(undefined, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
  })
