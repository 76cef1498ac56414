import { SAMPLE_RATE } from '../../../voice/audio.ts';
import { HOP_SAMPLES } from '../sparse-window.ts';
import type { Graph, Value } from '../../../onnx/graph.ts';

const FFT_SAMPLES = 400;
const BINS = FFT_SAMPLES / 2 + 1;
/** Whisper keeps this many powers of ten below the loudest. */
const DYNAMIC_RANGE = 8;

/** Slaney's scale: linear up to 1 kHz, which is 15 mel, and logarithmic above. */
const LOG_STEP = Math.log(6.4) / 27;
const hertzOf = (mel: number) => (mel < 15 ? (mel * 1000) / 15 : 1000 * Math.exp(LOG_STEP * (mel - 15)));
const TOP_MEL = 15 + Math.log(SAMPLE_RATE / 2 / 1000) / LOG_STEP;

/** The weight of a frequency bin in a triangular band of unit area. */
export function melWeight(bands: number, band: number, bin: number): number {
  const edge = (offset: number) => hertzOf((TOP_MEL * (band + offset)) / (bands + 1));
  const [low, centre, high] = [edge(0), edge(1), edge(2)];
  const hertz = (bin * SAMPLE_RATE) / FFT_SAMPLES;
  const height = Math.min((hertz - low) / (centre - low), (high - hertz) / (high - centre));
  return (Math.max(0, height) * 2) / (high - low);
}

/** Cosines in the first `BINS` rows and sines in the rest, under a Hann window. */
function fourierWeight(row: number, sample: number): number {
  const angle = (2 * Math.PI * (row % BINS) * sample) / FFT_SAMPLES;
  return Math.sin((Math.PI * sample) / FFT_SAMPLES) ** 2 * (row < BINS ? Math.cos(angle) : Math.sin(angle));
}

const matrix = (rows: number, columns: number, at: (row: number, column: number) => number) =>
  Float32Array.from({ length: rows * columns }, (_, i) => at(Math.floor(i / columns), i % columns));

/** Whisper's features: pcm [1, 1, samples] to [1, bands, hops]. The Fourier transform is one strided convolution. */
export function logMel(graph: Graph, pcm: Value, bands: number): Value {
  const fourier = graph.constant(matrix(2 * BINS, FFT_SAMPLES, fourierWeight), [2 * BINS, 1, FFT_SAMPLES]);
  const filters = matrix(bands, 2 * BINS, (band, row) => melWeight(bands, band, row % BINS));

  // One sample short on the right, because Whisper drops the last hop.
  const padding = graph.integers(0, 0, FFT_SAMPLES / 2, 0, 0, FFT_SAMPLES / 2 - 1);
  const spectrum = graph.op('Conv', [graph.op('Pad', [pcm, padding]), fourier], { strides: [HOP_SAMPLES] });
  const squares = graph.op('Mul', [spectrum, spectrum]);
  const power = graph.op('MatMul', [graph.constant(filters, [bands, 2 * BINS]), squares]);

  const logarithm = graph.op('Log', [graph.op('Max', [power, graph.scalar(1e-10)])]);
  const decades = graph.op('Mul', [logarithm, graph.scalar(Math.LOG10E)]);
  const floor = graph.op('Sub', [graph.op('ReduceMax', [decades]), graph.scalar(DYNAMIC_RANGE)]);
  return graph.op('Add', [graph.op('Div', [graph.op('Max', [decades, floor]), graph.scalar(4)]), graph.scalar(1)]);
}
