import { registerRootComponent } from 'expo';

import { createPreviewRoot } from './preview/createPreviewRoot';

registerRootComponent(createPreviewRoot());
