import type { ImageSource } from 'expo-image';
import type { IMessage } from 'react-native-gifted-chat';
import { getLocalImageSource, getStoredImageSource } from '../images';
import type { UnsentMessage } from './outbox';
import type { Message } from './types';

export type DeliveryStatus = 'sending' | 'refused' | 'sent' | 'read';

/** A stored or unsent message, in the shape that the list renders. */
export interface MessageRow extends IMessage {
  attachment?: { source: ImageSource; aspectRatio: number };
  /** Undefined for the other participant's messages. */
  status?: DeliveryStatus;
  unsentMessage?: UnsentMessage;
}

interface Viewer {
  userId: string;
  otherReadSequence: number;
}

export function getDeliveryStatus(
  { senderId, sequence }: Pick<Message, 'senderId' | 'sequence'>,
  { userId, otherReadSequence }: Viewer,
): DeliveryStatus | undefined {
  if (senderId !== userId) return undefined;
  return sequence <= otherReadSequence ? 'read' : 'sent';
}

export function getUnsentStatus(message: UnsentMessage): DeliveryStatus {
  return message.errorCode ? 'refused' : 'sending';
}

function createStoredRow(message: Message, viewer: Viewer): MessageRow {
  const { imageKey, imageAspectRatio } = message;
  return {
    _id: message.id,
    user: { _id: message.senderId },
    text: message.text ?? '',
    createdAt: Date.parse(message.createdAt),
    attachment: imageKey
      ? { source: getStoredImageSource(imageKey), aspectRatio: imageAspectRatio ?? 1 }
      : undefined,
    status: getDeliveryStatus(message, viewer),
  };
}

function createUnsentRow(message: UnsentMessage, userId: string, minTime: number): MessageRow {
  const { image } = message;
  return {
    _id: message.id,
    user: { _id: userId },
    text: message.text,
    // Unsent rows are always last, and an earlier time would repeat a past day's separator.
    createdAt: Math.max(Date.parse(message.createdAt), minTime),
    attachment: image && {
      source: getLocalImageSource(image),
      aspectRatio: image.width / image.height,
    },
    status: getUnsentStatus(message),
    unsentMessage: message,
  };
}

/** Newest first. A message that is both stored and still in the outbox appears once. */
export function createMessageRows(
  messages: Message[],
  unsentMessages: UnsentMessage[],
  viewer: Viewer,
): MessageRow[] {
  const storedRows = messages.map((message) => createStoredRow(message, viewer));
  const storedIds = new Set(messages.map((message) => message.id));
  const lastStoredTime = Number(storedRows[0]?.createdAt ?? 0);
  const unsentRows = unsentMessages
    .filter((message) => !storedIds.has(message.id))
    .map((message) => createUnsentRow(message, viewer.userId, lastStoredTime));
  return [...unsentRows.reverse(), ...storedRows];
}
