import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import {
  createNullableSchema,
  createTextSchema,
  idSchema,
  searchSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { courseAccessSchema } from '../access/course-access.ts';

const MAX_MESSAGE_LENGTH = 2000;
export const MAX_SEQUENCE = 2 ** 31 - 1;

export const sequenceSchema = z.int().min(0).max(MAX_SEQUENCE);

export const messageSchema = z
  .object({
    id: idSchema,
    threadId: idSchema,
    sequence: z.int().meta({ description: 'Counts from 1 in each thread, without gaps.' }),
    senderId: idSchema,
    text: z.string().nullable(),
    imageKey: idSchema.nullable(),
    imageUrl: z.string().nullable(),
    imageAspectRatio: z.number().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ChatMessage' });
export type Message = z.output<typeof messageSchema>;

const messagePreviewSchema = z
  .object({
    sequence: z.int(),
    senderId: idSchema,
    text: z.string().nullable().meta({ description: 'The start of the text.' }),
    imageKey: idSchema.nullable(),
  })
  .meta({ id: 'ChatMessagePreview' });

export const threadSchema = z
  .object({
    id: idSchema,
    courseId: idSchema,
    courseTitle: z.string(),
    studentId: idSchema,
    teacherId: idSchema,
    otherUserName: z.string().nullable(),
    // Anything but `owner` and `enrolled` is the reason why the caller cannot send.
    access: courseAccessSchema,
    lastMessage: createNullableSchema(messagePreviewSchema),
    lastMessageAt: timestampSchema.nullable(),
    unreadCount: z.int(),
    readSequence: z.int(),
    otherReadSequence: z.int(),
  })
  .meta({ id: 'ChatThread' });
export type Thread = z.output<typeof threadSchema>;

export const threadPageSchema = createPageSchema(threadSchema).meta({ id: 'ChatThreadPage' });
export const messagePageSchema = createPageSchema(messageSchema).meta({ id: 'ChatMessagePage' });

export const openThreadSchema = z.object({
  courseId: idSchema,
  studentId: idSchema.optional().meta({ description: "Required from the course's teacher." }),
});
export type OpenThreadInput = z.output<typeof openThreadSchema>;

export const threadQuerySchema = pageQuerySchema.extend({
  search: searchSchema.meta({ description: "Matches the other person's name or the course." }),
  filter: z.enum(['all', 'unanswered']).default('all'),
});
export type ThreadQuery = z.output<typeof threadQuerySchema>;

export const messageQuerySchema = pageQuerySchema.extend({
  afterSequence: z.coerce.number().int().min(0).max(MAX_SEQUENCE).default(0),
});
export type MessageQuery = z.output<typeof messageQuerySchema>;

export const threadReferenceSchema = z
  .object({ threadId: idSchema })
  .meta({ id: 'ChatThreadReference' });

export const messageInputSchema = z
  .object({
    id: idSchema,
    threadId: idSchema,
    text: createTextSchema(0, MAX_MESSAGE_LENGTH).optional(),
    imageKey: idSchema.optional(),
  })
  .refine(({ text, imageKey }) => Boolean(text || imageKey), 'must have text or imageKey')
  .meta({ id: 'ChatMessageInput' });
export type MessageInput = z.output<typeof messageInputSchema>;

export const typingSchema = z
  .object({ threadId: idSchema, isTyping: z.boolean().default(true) })
  .meta({ id: 'ChatTyping' });

export const readInputSchema = z
  .object({
    threadId: idSchema,
    sequence: sequenceSchema.optional().meta({ description: 'Without it, every message is read.' }),
  })
  .meta({ id: 'ChatReadInput' });
export type ReadInput = z.output<typeof readInputSchema>;

export const readMarkSchema = z
  .object({ threadId: idSchema, userId: idSchema, sequence: z.int() })
  .meta({ id: 'ChatReadMark' });
export type ReadMark = z.output<typeof readMarkSchema>;
