import { z } from 'zod';

export const AppleAssociationSchema = z.object({
  applinks: z.object({
    details: z.array(
      z.object({ appIDs: z.array(z.string()), components: z.array(z.object({ '/': z.string() })) }),
    ),
  }),
});
export type AppleAssociation = z.infer<typeof AppleAssociationSchema>;

export const AndroidAssetLinksSchema = z.array(
  z.object({
    relation: z.array(z.string()),
    target: z.object({
      namespace: z.literal('android_app'),
      package_name: z.string(),
      sha256_cert_fingerprints: z.array(z.string()),
    }),
  }),
);
export type AndroidAssetLinks = z.infer<typeof AndroidAssetLinksSchema>;
