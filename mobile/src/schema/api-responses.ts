import { object, string } from 'yup';

// These schemas tell this API's responses from those of a proxy or a web filter, wherever a
// response is stored whole or can end a lock.

export const apiErrorSchema = object({ code: string().required(), message: string().required() })
  .required()
  .strict();

export const tokenPairSchema = object({
  accessToken: string().required(),
  refreshToken: string().required(),
}).strict();

export const deviceTokenSchema = object({ deviceToken: string().required() }).strict();

export const profileSchema = object({
  account: object({ id: string().required() }).required(),
  membership: object().nullable().defined(),
}).strict();

export const membershipSchema = object({ memberId: string().required() }).strict();
