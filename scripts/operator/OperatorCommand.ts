import { parseArgs } from 'node:util';

import { z } from 'zod';

import type { ServerServices } from '../../functions/src/ServerServices';

export type OperatorServices = Pick<ServerServices, 'auth' | 'firestore' | 'clock'>;

export interface OperatorCommand {
  usage: string;
  /** Resolves to the line that is printed. */
  run: (services: OperatorServices, args: string[]) => Promise<string>;
}

/** Each key of `options` is a `--key value` argument. */
export function defineCommand<Shape extends z.ZodRawShape>(definition: {
  usage: string;
  options: Shape;
  run: (services: OperatorServices, options: z.infer<z.ZodObject<Shape>>) => Promise<string>;
}): OperatorCommand {
  const options = Object.fromEntries(
    Object.keys(definition.options).map((name) => [name, { type: 'string' as const }]),
  );
  return {
    usage: definition.usage,
    run: async (services, args) => {
      const result = z.object(definition.options).safeParse(parseArgs({ args, options }).values);
      if (!result.success) {
        throw new Error(`${z.prettifyError(result.error)}\nOptions: ${definition.usage}`);
      }
      return definition.run(services, result.data);
    },
  };
}

export async function findUserId({ auth }: OperatorServices, email: string): Promise<string> {
  const [user] = (await auth.getUsers([{ email: email.toLowerCase() }])).users;
  if (user === undefined) throw new Error(`No account has the email ${email}`);
  return user.uid;
}
