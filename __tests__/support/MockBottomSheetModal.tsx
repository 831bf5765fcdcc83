import { Portal } from '@gorhom/portal';
import { Component, type PropsWithChildren } from 'react';

/** Renders outside its screen, as the real sheet does and the library's own mock does not. */
export class MockBottomSheetModal extends Component<PropsWithChildren> {
  present() {}

  render() {
    return <Portal>{this.props.children}</Portal>;
  }
}
