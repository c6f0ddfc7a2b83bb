import { createExpoConfig } from '../client/app.config.js';

export default createExpoConfig('../client/assets');
