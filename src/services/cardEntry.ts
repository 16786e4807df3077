import type { ComponentType } from 'react';

export interface CardRequest {
  /** In the minor unit of `currency`. */
  amountCents: number;
  /** An ISO 4217 code. */
  currency: string;
}

/** The card processor's entry form. It sends the card to the processor, never to our server. */
export interface CardEntry {
  /** Resolves to a reusable token for the card, or to null when the user cancels. */
  requestCardToken(request: CardRequest): Promise<string | null>;
  /** Renders the form. The screen that calls `requestCardToken` mounts it. */
  Host: ComponentType;
}
