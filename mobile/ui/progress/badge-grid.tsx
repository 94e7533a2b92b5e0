import { t } from '@lingui/core/macro'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ApiOutputs } from '@/mobile/api/app-router'
import { getBadgeNames } from '@/mobile/text/badge-names'
import { formatDate, formatNumber } from '@/mobile/text/locale-format'
import { SPACING } from '@/mobile/theme/tokens'
import { BadgeArt } from '@/mobile/ui/art/badge-art'
import { SpreadRow } from '@/mobile/ui/ds/layout'
import { Card, FillBar } from '@/mobile/ui/ds/surfaces'
import { Footnote, Heading } from '@/mobile/ui/ds/typography'

type Badge = ApiOutputs['progress']['getAchievements']['badges'][number]

const ART_SIZE = 72

const describeBadgeStatus = ({ code, earnedAt, progress, threshold }: Badge): string => {
  if (earnedAt !== null) return formatDate(earnedAt)
  return code === 'firstSession'
    ? t`Finish a plan day`
    : t`${{ count: formatNumber(progress) }} of ${{ total: formatNumber(threshold) }}`
}

const BadgeTile = (badge: Badge): ReactElement => {
  const { code, earnedAt, progress, threshold } = badge
  const isEarned = earnedAt !== null
  const badgeName = getBadgeNames()[code]
  const detail = describeBadgeStatus(badge)
  return (
    <View
      accessible
      role="img"
      aria-label={isEarned ? t`${badgeName}, earned, ${detail}` : t`${badgeName}, locked, ${detail}`}
      style={styles.tile}
    >
      <BadgeArt code={code} isEarned={isEarned} size={ART_SIZE} />
      <Footnote isCentered color="text">
        {badgeName}
      </Footnote>
      <Footnote isCentered color={isEarned ? 'accentText' : 'textMuted'}>
        {detail}
      </Footnote>
      {!isEarned && (
        <View style={styles.bar}>
          <FillBar fraction={progress / threshold} height={3} />
        </View>
      )}
    </View>
  )
}

export const BadgeGrid = ({ badges }: { badges: Badge[] }): ReactElement => (
  <Card>
    <SpreadRow>
      <Heading>{t`Badges`}</Heading>
      <Footnote>
        {t`${{ earnedCount: badges.filter(({ earnedAt }) => earnedAt !== null).length }} of ${{ badgeCount: badges.length }} earned`}
      </Footnote>
    </SpreadRow>
    <View style={styles.grid}>
      {badges.map(badge => (
        <BadgeTile key={badge.code} {...badge} />
      ))}
    </View>
  </Card>
)

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.lg },
  bar: { width: ART_SIZE, marginTop: 2 },
  tile: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', alignItems: 'center', gap: 2 },
})
