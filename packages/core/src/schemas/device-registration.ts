import * as z from 'zod';

const MAX_PUSH_TOKEN_LENGTH = 512;

/** The body of `PUT /devices/{deviceId}`. The server adds `deviceId` and `updatedAt` when it stores the record. */
export const deviceRegistrationSchema = z.object({
  pushToken: z
    .string()
    .max(MAX_PUSH_TOKEN_LENGTH)
    .regex(/^[!-~]+$/, 'Expected printable ASCII characters without spaces'),
  sessionId: z.uuid().nullable(),
});
export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;
