import { Component, type PropsWithChildren, type ReactNode } from 'react'

import type { CrashReporter } from '@/mobile/services/crash-reporter/crash-reporter'

import { FailureScreen } from './failure-screen'
import { ThemeProvider } from './theme-provider'

type ErrorBoundaryState = { error: Error | null }

export class ErrorBoundary extends Component<PropsWithChildren<{ crashReporter: CrashReporter }>, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { error: null }

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error }
  }

  override componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error, 'ui.render')
  }

  override render(): ReactNode {
    if (!this.state.error) return this.props.children
    return (
      <ThemeProvider theme="system">
        <FailureScreen
          title="That didn’t work"
          error={this.state.error}
          onRetry={() => this.setState({ error: null })}
        />
      </ThemeProvider>
    )
  }
}
