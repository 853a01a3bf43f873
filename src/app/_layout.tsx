export { RootLayout as default } from '@/features/shell/RootLayout';
export { RenderFailureScreen as ErrorBoundary } from '@/features/shell/FailureScreen';

/** A screen opened by a link has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };
