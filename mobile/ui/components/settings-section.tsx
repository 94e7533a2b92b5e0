import type { PropsWithChildren, ReactElement } from 'react'

import { Card, Divider } from '@/mobile/ui/ds/surfaces'
import { Heading } from '@/mobile/ui/ds/typography'

export const SettingsSection = ({ title, children }: PropsWithChildren<{ title: string }>): ReactElement => (
  <Card>
    <Heading>{title}</Heading>
    <Divider />
    {children}
  </Card>
)
