import { Component, type ReactNode } from 'react'
import { FailureScreen } from './FailureScreen'

interface BoundaryState {
  hasError: boolean
}

/** Catches what is outside any route: first run, the navigator and the global overlays. */
export class RenderErrorBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  state: BoundaryState = { hasError: false }

  static getDerivedStateFromError(): BoundaryState {
    return { hasError: true }
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children
    return <FailureScreen failure="render" onRetry={() => this.setState({ hasError: false })} />
  }
}
