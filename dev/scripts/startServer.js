import { startApi } from './startApi.js';

const { publicUrl } = await startApi();
console.log(`The Embossa API is running at ${publicUrl}`);
