import { loadInstitutions } from '../institutions/loadInstitutions';
import { defineCommand } from './OperatorCommand';

export const loadInstitutionsCommand = defineCommand({
  usage: '',
  options: {},
  run: async ({ firestore }) => `Loaded ${await loadInstitutions(firestore)} institutions`,
});
