import { t } from '@lingui/core/macro'

export const formatHeardText = (heardText: string): string => t`Heard “${heardText}”`
