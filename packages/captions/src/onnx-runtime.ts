// Otherwise its first session stores a device id in the user's cache, and starts reporting to Microsoft.
process.env.ORT_DISABLE_TELEMETRY = '1';

export { InferenceSession, Tensor } from 'onnxruntime-node';
