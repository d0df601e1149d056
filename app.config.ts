import type { ConfigContext, ExpoConfig } from 'expo/config';
import * as z from 'zod/mini';

const buildSettingsSchema = z.object({
  STALO_SCAN_URL: z.url({ protocol: /^https$/, error: 'must be the https address of the scan server' }),
  STALO_REPORT_ADDRESS: z.email({ error: 'must be the e-mail address that receives problem reports' }),
});

/** Adds the build settings to app.json. A release build stops if one is missing. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const isReleaseBuild = process.env.NODE_ENV === 'production' || process.env.EAS_BUILD === 'true';
  const { data, error } = buildSettingsSchema.safeParse(process.env);
  if (isReleaseBuild && error) {
    const problems = error.issues.map(({ path, message }) => `${path.join('')} ${message}`);
    throw new Error(`Missing or invalid build settings: ${problems.join('; ')}`);
  }
  return {
    ...config,
    extra: { ...config.extra, scanUrl: data?.STALO_SCAN_URL, reportAddress: data?.STALO_REPORT_ADDRESS },
  };
}
