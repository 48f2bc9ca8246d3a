// Writes supported-models.json to a project, with Application Default Credentials.
import { supportedModelsSchema } from '@nearside/protocol/features/backend';
import { initializeApp } from 'firebase-admin/app';
import { getSupportedModelsRef } from '../src/supported-models';
import content from '../supported-models.json' with { type: 'json' };

const projectId = process.argv[2];
if (!projectId) throw new Error('usage: publish-models PROJECT_ID');

initializeApp({ projectId });
await getSupportedModelsRef().set(supportedModelsSchema.parse(content));
console.log(`Published ${content.models.length} model patterns to ${projectId}`);
