import { existsSync } from "node:fs";
import { BYTES_PER_MB } from "@core/numbers";
import { omitBy } from "es-toolkit";
import { z } from "zod";

const ENV_FILE_PATH = ".env";

const httpUrlSchema = z.url({ protocol: /^https?$/, error: "must be an http or https URL" });
const baseUrlSchema = httpUrlSchema.transform((url) => url.replace(/\/+$/, ""));

const addressRangeSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: "must be a comma-separated list of IP addresses or CIDR ranges",
});
const addressRangeListSchema = z
  .string()
  .transform((list) => list.split(",").map((range) => range.trim()))
  .pipe(z.array(addressRangeSchema));

const environmentSchema = z.object({
  DATABASE_URL: z
    .string({ error: "is required" })
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(60_000),
  TRUSTED_PROXIES: addressRangeListSchema.default([]),
  IMAGERY_CACHE_MB: z.coerce.number().int().positive().default(2000),
  COPERNICUS_USERNAME: z.string().optional(),
  COPERNICUS_CONFIG_URL: httpUrlSchema.default(
    "https://s3.waw3-1.cloudferro.com/mdl-metadata/clientsConfigV1.json",
  ),
  GIBS_BASE_URL: baseUrlSchema.default("https://gibs.earthdata.nasa.gov/wmts/epsg3857/best"),
  ETOPO_BASE_URL: baseUrlSchema.default(
    "https://www.ngdc.noaa.gov/mgg/global/relief/ETOPO2022/data/15s/15s_surface_elev_gtif",
  ),
});

const configSchema = environmentSchema.transform((environment) => ({
  databaseUrl: environment.DATABASE_URL,
  host: environment.HOST,
  port: environment.PORT,
  logLevel: environment.LOG_LEVEL,
  rateLimitPerMinute: environment.RATE_LIMIT_PER_MINUTE,
  trustedProxies: environment.TRUSTED_PROXIES,
  imageryCacheBytes: environment.IMAGERY_CACHE_MB * BYTES_PER_MB,
  copernicusUsername: environment.COPERNICUS_USERNAME,
  copernicusConfigUrl: environment.COPERNICUS_CONFIG_URL,
  gibsBaseUrl: environment.GIBS_BASE_URL,
  etopoBaseUrl: environment.ETOPO_BASE_URL,
}));
export type Config = z.infer<typeof configSchema>;

export class ConfigError extends Error {
  override name = "ConfigError";
}

/** An empty variable counts as unset. Errors omit the values, since a URL can hold a password. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(omitBy(environment, (value) => value === ""));
  if (result.success) return result.data;

  const messages = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new ConfigError(`Invalid environment. ${messages.join("; ")}`);
}

/** Adds the variables of `.env` to `process.env`. A variable that is already set keeps its value. */
export function loadEnvFile(): void {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
}

export function loadConfig(): Config {
  loadEnvFile();
  return parseConfig(process.env);
}
