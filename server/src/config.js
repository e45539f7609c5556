import path from 'node:path';
import { number, object, string } from 'yup';

const MIN_JWT_SECRET_LENGTH = 32;

const databaseSchema = object({
  DATABASE_URL: string()
    .required('DATABASE_URL is required, for example postgres://user:password@localhost:5432/fanlight')
    .matches(/^postgres(ql)?:\/\//, 'DATABASE_URL must start with postgres:// or postgresql://'),
});

const serverSchema = databaseSchema.shape({
  JWT_SECRET: string()
    .required('JWT_SECRET is required; generate one with `openssl rand -hex 32`')
    .min(MIN_JWT_SECRET_LENGTH),
  PORT: number().typeError('PORT must be an integer').integer().min(0).max(65535).default(4000),
  HOST: string().default('0.0.0.0'),
  UPLOAD_DIRECTORY: string().min(1).default('uploads'),
  TRUSTED_PROXY_COUNT: number()
    .typeError('TRUSTED_PROXY_COUNT must be an integer')
    .integer()
    .min(0)
    .default(0),
  LOG_LEVEL: string().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** An error whose message alone tells the operator what to fix. */
export class SetupError extends Error {}

function parseEnvironment(schema, environment) {
  try {
    return schema.validateSync({ ...environment }, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    throw new SetupError(`Invalid configuration:\n${error.errors.join('\n')}`);
  }
}

export function readDatabaseUrl(environment) {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function readConfig(environment) {
  const variables = parseEnvironment(serverSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    jwtSecret: variables.JWT_SECRET,
    port: variables.PORT,
    host: variables.HOST,
    uploadDirectory: path.resolve(variables.UPLOAD_DIRECTORY),
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
  };
}
