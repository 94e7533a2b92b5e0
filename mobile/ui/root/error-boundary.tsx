import { Component, type ComponentType, type PropsWithChildren, type ReactNode } from 'react'

import type { Services } from '@/mobile/services/services'

export type FallbackProps = { error: unknown; onRetry: () => void }

type ErrorBoundaryProps = PropsWithChildren<{
  services: Pick<Services, 'appHost' | 'crashReporter'>
  Fallback: ComponentType<FallbackProps>
}>

type ErrorBoundaryState = { failure: { error: unknown } | null }

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { failure: null }

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { failure: { error } }
  }

  override componentDidCatch(error: unknown): void {
    this.props.services.crashReporter.reportError(error, 'ui.render')
    this.props.services.appHost.hideSplashScreen()
  }

  override render(): ReactNode {
    const { Fallback, children } = this.props
    const { failure } = this.state
    return failure ? <Fallback error={failure.error} onRetry={() => this.setState({ failure: null })} /> : children
  }
}
