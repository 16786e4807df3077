import type { TrueSheetProps } from '@lodev09/react-native-true-sheet';
import { Component, createElement, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

export { Fragment as TrueSheetProvider } from 'react';
export { View as TrueSheetOverlay, View as TrueSheetPeek } from 'react-native';

const SHEET_EVENT = { nativeEvent: { index: 0, position: 0, detent: 1 } } as never;

function renderSlot(slot: TrueSheetProps['header']): ReactNode {
  return !slot || isValidElement(slot) ? slot : createElement(slot);
}

/** Renders its content only while presented, as the native sheet does. */
export class TrueSheet extends Component<TrueSheetProps, { isPresented: boolean }> {
  override state = { isPresented: false };
  // Tracked outside `state`, so that two calls in one batch each see the previous one.
  private isPresented = false;

  override componentDidMount(): void {
    if ((this.props.initialDetentIndex ?? -1) >= 0) {
      void this.present();
    }
  }

  async present(): Promise<void> {
    if (!this.isPresented) {
      this.isPresented = true;
      this.props.onWillPresent?.(SHEET_EVENT);
      this.setState({ isPresented: true }, () => this.props.onDidPresent?.(SHEET_EVENT));
    }
  }

  async dismiss(): Promise<void> {
    if (this.isPresented) {
      this.isPresented = false;
      this.props.onWillDismiss?.(SHEET_EVENT);
      this.setState({ isPresented: false }, () => this.props.onDidDismiss?.(SHEET_EVENT));
    }
  }

  resize(): Promise<void> {
    return Promise.resolve();
  }

  override render(): ReactNode {
    if (!this.state.isPresented) {
      return null;
    }
    return (
      <View>
        {renderSlot(this.props.header)}
        {this.props.children}
        {renderSlot(this.props.footer)}
      </View>
    );
  }
}
