import { Graph, type Value } from '../../onnx/graph.ts';
import { type Architecture, architectureOf } from './architecture.ts';
import type { ModelFile } from './model-file.ts';

const NORM_EPSILON = 1e-6;
/**
 * Both sides of a product are unsigned bytes around these. With signed weights of all 8 bits, AVX2's 16-bit sums would
 * saturate, whereas unsigned ones are multiplied exactly there and on Arm.
 */
const ZERO = { input: 127, weight: 128 };

/** The names of a layer's weight and bias. */
type Linear = [weight: string, bias?: string];

/** The layers of Marian's transformer, on the file's own 8-bit weights. */
export class MarianGraph extends Graph {
  readonly architecture: Architecture;

  constructor(private readonly file: ModelFile) {
    super();
    this.architecture = architectureOf(file);
  }

  /** One or more layers of the same shape on the same input, as one product. */
  linear(x: Value, ...layers: Linear[]): Value {
    const { values, dims, scales, bias } = this.#sideBySide(layers);
    const [weight, weightScales] = [this.constant(values, dims), this.constant(scales)];
    const zeroAndBias = [this.#byte(ZERO.weight), this.constant(bias)];

    // Files named "alphas" say by what to multiply each layer's input before it is rounded.
    const alphas = layers.map(([name]) => `${name}_QuantMultA`).filter((name) => this.file.has(name));
    if (alphas.length === 0) return this.op('DynamicQuantizeMatMul', [x, weight, weightScales, ...zeroAndBias]);
    const scale = this.scalar(1 / Math.min(...alphas.map((name) => this.file.scalar(name))));
    const zero = this.#byte(ZERO.input);
    const rounded = this.op('QuantizeLinear', [x, scale, zero]);
    return this.op('MatMulIntegerToFloat', [rounded, weight, scale, weightScales, zero, ...zeroAndBias]);
  }

  /** Of an attention layer's q, k, v and o, those that `parts` names. */
  project(x: Value, layer: string, parts: string): Value {
    return this.linear(x, ...Array.from(parts, (part): Linear => [`${layer}_W${part}`, `${layer}_b${part}`]));
  }

  addAndNorm(x: Value, change: Value, layer: string): Value {
    const scaleAndBias = ['scale', 'bias'].map((part) => this.constant(this.file.floats(`${layer}_ln_${part}`)));
    return this.op('LayerNormalization', [this.op('Add', [x, change]), ...scaleAndBias], { epsilon: NORM_EPSILON });
  }

  attend(x: Value, layer: string, queryKeyValue: Value[]): Value {
    const mixed = this.op('MultiHeadAttention', queryKeyValue, { num_heads: this.architecture.heads });
    return this.addAndNorm(x, this.project(mixed, layer, 'o'), `${layer}_Wo`);
  }

  feedForward(x: Value, layer: string): Value {
    const hidden = this.op('Relu', [this.linear(x, [`${layer}_W1`, `${layer}_b1`])]);
    return this.addAndNorm(x, this.linear(hidden, [`${layer}_W2`, `${layer}_b2`]), `${layer}_ffn`);
  }

  #byte(value: number): Value {
    return this.constant(Uint8Array.of(value), []);
  }

  /** Every matrix is stored with a row for each output, though only the embeddings' shape says so. */
  #sideBySide(layers: Linear[]) {
    const first = layers[0]?.[0] ?? '';
    const [rows, columns] = this.file.shape(first);
    const [outputs, inputs] = first === this.architecture.embeddings.target ? [rows, columns] : [columns, rows];
    const total = layers.length * outputs;
    const [values, scales, bias] = [new Uint8Array(inputs * total), new Float32Array(total), new Float32Array(total)];
    layers.forEach(([weightName, biasName], index) => {
      const stored = this.file.integers(weightName);
      const offset = index * outputs;
      for (let output = 0; output < outputs; output++) {
        for (let input = 0; input < inputs; input++) {
          values[input * total + offset + output] = (stored[output * inputs + input] ?? 0) + ZERO.weight;
        }
      }
      scales.fill(1 / this.file.multiplier(weightName), offset, offset + outputs);
      if (biasName) bias.set(this.file.floats(biasName), offset);
    });
    return { values, dims: [inputs, total], scales, bias };
  }
}
