/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

declare module '*.po' {
  import type { Messages } from '@lingui/core';

  export const messages: Messages;
}
