import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';

import { LaunchErrorScreen } from '@/screens/errors/LaunchErrorScreen';
import type { CrashReporter } from '@/services/crashReports/crashReporter';

interface LaunchErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

/** Catches the errors of the services, the store and the router, which no route's boundary can. */
export class LaunchErrorBoundary extends Component<LaunchErrorBoundaryProps> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.crashReporter.captureException(error);
    hideSplashScreen();
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <LaunchErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
