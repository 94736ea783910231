import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { getDailyQuote } from '../home/dailyQuote'
import { GoogleButton } from '../profile/GoogleButton'
import type { SignOutReason } from '../state/app'
import { signIn } from '../state/authActions'
import { useApp } from '../state/hooks'
import { RADII, SPACING } from '../theme/scales'
import { useTheme } from '../theme/useTheme'
import { toLocalDate } from '../time/localDate'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { HeroBackdrop } from '../ui/HeroBackdrop'
import { Icon } from '../ui/Icon'
import { Logo } from '../ui/Logo'
import { Row } from '../ui/Row'
import { useAnnouncement } from '../ui/useAnnouncement'
import { LegalLink } from './containers/LegalLink'

const REASON_MESSAGES: Record<SignOutReason, string> = {
  server_unreachable: 'We could not reach Smaran. Check your connection and try again.',
  sign_in_failed: 'Signing in did not work. Please try again.',
  refresh_refused: 'Please sign in again. Your work is safe on this phone.',
  account_deleted: 'Your account and its data have been deleted.',
}

interface WelcomeScreenProps {
  reason: SignOutReason | null
  isBusy: boolean
}

export function WelcomeScreen({ reason, isBusy }: WelcomeScreenProps): ReactNode {
  const app = useApp()
  const { colors } = useTheme()
  const panelStyle = [
    styles.panel,
    { backgroundColor: colors.heroFill, borderColor: colors.heroTrack },
  ]
  const message = reason ? REASON_MESSAGES[reason] : undefined
  useAnnouncement(message)

  return (
    <View style={styles.fill}>
      <StatusBar style="light" />
      <HeroBackdrop />
      <SafeAreaView style={styles.fill}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.identity}>
            <Logo size={96} />
            <AppText role="heading" variant="display" color="onHero">
              Smaran
            </AppText>
            <AppText variant="paragraph" color="onHero" isCentered>
              {'Finish the NEET syllabus.\nRemember it on exam day.'}
            </AppText>
            {!message && (
              <View style={[panelStyle, styles.quote]}>
                <AppText variant="paragraph" color="onHero" isCentered>
                  {getDailyQuote(toLocalDate(app.services.clock.now()))}
                </AppText>
              </View>
            )}
          </View>
          {message && (
            <Row style={panelStyle}>
              <Icon name="alert-circle-outline" color="onHero" />
              <AppText role="alert" color="onHero" style={styles.fill}>
                {message}
              </AppText>
              {reason !== 'account_deleted' && (
                <Button variant="onHero" size="small" label="Retry" onPress={() => signIn(app)} />
              )}
            </Row>
          )}
          <GoogleButton isBusy={isBusy} onPress={() => signIn(app)} />
          <Row gap="xs" justify="center" canWrap>
            <AppText variant="detail" color="onHero" isCentered>
              {!message && 'Works offline. '}Your data is never shared.
            </AppText>
            <LegalLink page="privacy" color="onHero" />
          </Row>
        </ScrollView>
      </SafeAreaView>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.edge },
  identity: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xl,
  },
  panel: { padding: SPACING.lg, borderWidth: 1, borderRadius: RADII.card },
  quote: { marginTop: 40, marginHorizontal: SPACING.lg },
})
