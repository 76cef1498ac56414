import type { WhisperConfig } from '../model-files.ts';
import { ABSENT, Graph, INT32, type Value } from '../../../onnx/graph.ts';
import { quantise, type Weight, type Weights } from './weights.ts';

/** Seven bits: with all eight, AVX2's 16-bit sums saturate. */
const WEIGHT_LIMIT = 63;
/** GELU's lowest value is -0.17, so no row needs a finer scale than this. */
const LEAST_PEAK = 0.2;

/** The layers that Whisper's encoder and decoder share, with int8 weights. */
export class WhisperGraph extends Graph {
  constructor(
    readonly config: WhisperConfig,
    readonly weights: Weights,
  ) {
    super();
  }

  weight(name: string): Value {
    const { data, dims } = this.weights(name);
    return this.constant(data, dims);
  }

  weightAndBias(layer: string): Value[] {
    return [this.weight(`${layer}.weight`), this.weight(`${layer}.bias`)];
  }

  norm(x: Value, layer: string): Value {
    return this.op('LayerNormalization', [x, ...this.weightAndBias(layer)]);
  }

  /** Adds the embeddings of the `positions` input. */
  placed(x: Value, part: 'encoder' | 'decoder'): Value {
    const table = this.weight(`${part}.embed_positions.weight`);
    return this.op('Add', [x, this.op('Gather', [table, this.input('positions', INT32)])]);
  }

  product(x: Value, weight: Weight, bias?: Float32Array): Value {
    const { values, scales, dims } = quantise(weight, WEIGHT_LIMIT);
    const offset = bias ? [ABSENT, this.constant(bias)] : [];
    return this.op('DynamicQuantizeMatMul', [x, this.constant(values, dims), this.constant(scales), ...offset]);
  }

  /** One or more layers of the same shape on the same input, as one product. */
  linear(x: Value, ...layers: string[]): Value {
    const parts = layers.map((layer) => ({ layer, ...this.weights(`${layer}.weight`) }));
    const [rows = 0, columns = 0] = parts[0]?.dims ?? [];
    const bias = new Float32Array(parts.length * rows);
    const data = new Float32Array(bias.length * columns);
    parts.forEach((part, i) => {
      data.set(part.data, i * rows * columns);
      const hasBias = !part.layer.endsWith('k_proj');
      if (hasBias) bias.set(this.weights(`${part.layer}.bias`).data, i * rows);
    });
    return this.product(x, { data, dims: [bias.length, columns] }, bias);
  }

  /** The `bias` input once for each row of x, because MultiHeadAttention won't broadcast it over queries. */
  frameBias(x: Value): Value {
    const rows = this.op('Shape', [x], { start: 1, end: 2 });
    const shape = this.op('Concat', [this.integers(1, 1), rows, this.integers(1)], { axis: 0 });
    return this.op('Expand', [this.input('bias'), shape]);
  }

  queryKeyValue(x: Value, layer: string): [Value, Value, Value] {
    const projections = ['q', 'k', 'v'].map((part) => `${layer}.self_attn.${part}_proj`);
    return this.splitInThree(this.linear(this.norm(x, `${layer}.self_attn_layer_norm`), ...projections), 2);
  }

  attend(x: Value, attention: string, queryKeyValue: Value[], bias: Value): Value {
    const num_heads = this.config.encoder_attention_heads;
    const mixed = this.op('MultiHeadAttention', [...queryKeyValue, ABSENT, ABSENT, bias], { num_heads });
    return this.op('Add', [x, this.linear(mixed, `${attention}.out_proj`)]);
  }

  feedForward(x: Value, layer: string): Value {
    const hidden = this.op('Gelu', [this.linear(this.norm(x, `${layer}.final_layer_norm`), `${layer}.fc1`)]);
    // A product rounds all its rows to one int8 scale, and here a few rows are far larger than the rest.
    const peaks = this.op('Max', [this.op('ReduceMax', [hidden, this.integers(-1)]), this.scalar(LEAST_PEAK)]);
    const even = this.product(this.op('Div', [hidden, peaks]), this.weights(`${layer}.fc2.weight`));
    return this.op('Add', [x, this.op('Add', [this.op('Mul', [even, peaks]), this.weight(`${layer}.fc2.bias`)])]);
  }
}
