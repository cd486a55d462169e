import type { ReactNode } from 'react';

export interface RouteDefinition {
  /** A function, so that the screen's module is loaded when it is first opened and not at launch. */
  getComponent: () => (props: never) => ReactNode;
  /** A form rises from the bottom. */
  isForm?: boolean;
}

export type RouteTable<Params> = Record<keyof Params, RouteDefinition>;
