import proto, { type onnx as Onnx } from 'onnx-proto';

const { ModelProto, TensorProto, AttributeProto } = proto.onnx;
const { INT, INTS } = AttributeProto.AttributeType;
export const { FLOAT, INT8, INT32, INT64 } = TensorProto.DataType;

/** ONNX Runtime's own operators, which are not in the ONNX standard. */
const RUNTIME_OPERATORS = ['DynamicQuantizeMatMul', 'MultiHeadAttention'];

/** The name of a tensor in a graph. */
export type Value = string;
/** Stands for an optional input that is left out. */
export const ABSENT: Value = '';

type Attributes = Record<string, number | number[]>;

/** Builds an ONNX graph, one operator at a time. */
export class Graph {
  readonly #nodes: Onnx.INodeProto[] = [];
  readonly #constants: Onnx.ITensorProto[] = [];
  readonly #inputs: Onnx.IValueInfoProto[] = [];
  readonly #outputs: Onnx.IValueInfoProto[] = [];

  input(name: string, elemType = FLOAT): Value {
    this.#inputs.push({ name, type: { tensorType: { elemType } } });
    return name;
  }

  output(name: string, value: Value): Value {
    this.#nodes.push({ opType: 'Identity', input: [value], output: [name] });
    this.#outputs.push({ name, type: { tensorType: { elemType: FLOAT } } });
    return value;
  }

  constant(data: Float32Array | Int8Array | BigInt64Array, dims = [data.length]): Value {
    const name = `c${this.#constants.length}`;
    const dataType = data instanceof Float32Array ? FLOAT : data instanceof Int8Array ? INT8 : INT64;
    const rawData = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
    this.#constants.push({ name, dims, dataType, rawData });
    return name;
  }

  scalar(value: number): Value {
    return this.constant(Float32Array.of(value), []);
  }

  integers(...values: number[]): Value {
    return this.constant(BigInt64Array.from(values, BigInt));
  }

  op(type: string, inputs: Value[], attributes: Attributes = {}): Value {
    const output = `v${this.#nodes.length}`;
    this.#add(type, inputs, [output], attributes);
    return output;
  }

  splitInThree(value: Value, axis: number): [Value, Value, Value] {
    const name = `v${this.#nodes.length}`;
    const outputs: [Value, Value, Value] = [`${name}a`, `${name}b`, `${name}c`];
    this.#add('Split', [value], outputs, { axis, num_outputs: 3 });
    return outputs;
  }

  encode(): Uint8Array {
    return ModelProto.encode({
      irVersion: 9,
      opsetImport: [
        { domain: '', version: 20 },
        { domain: 'com.microsoft', version: 1 },
      ],
      graph: {
        name: 'graph',
        node: this.#nodes,
        initializer: this.#constants,
        input: this.#inputs,
        output: this.#outputs,
      },
    }).finish();
  }

  #add(opType: string, input: Value[], output: Value[], attributes: Attributes): void {
    const attribute = Object.entries(attributes).map(([name, value]) =>
      Array.isArray(value) ? { name, type: INTS, ints: value } : { name, type: INT, i: value },
    );
    const domain = RUNTIME_OPERATORS.includes(opType) ? 'com.microsoft' : '';
    this.#nodes.push({ opType, input, output, attribute, domain });
  }
}
