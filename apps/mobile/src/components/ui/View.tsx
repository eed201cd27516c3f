import type { ComponentType, Ref } from 'react';
import { View as NativeView, type ViewProps as NativeViewProps } from 'react-native';

/** What a phone's view and a page's element both understand. */
export interface ViewProps extends Pick<
  NativeViewProps,
  | 'accessibilityIgnoresInvertColors'
  | 'accessible'
  | 'aria-hidden'
  | 'aria-label'
  | 'aria-live'
  | 'children'
  | 'className'
  | 'id'
  | 'role'
  | 'style'
  | 'tabIndex'
  | 'testID'
> {
  ref?: Ref<NativeView>;
}

export const View: ComponentType<ViewProps> = NativeView;
