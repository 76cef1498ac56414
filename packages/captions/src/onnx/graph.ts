import proto, { type onnx as Onnx } from 'onnx-proto';

const { ModelProto, TensorProto, AttributeProto } = proto.onnx;
const { INT, INTS, FLOAT: FRACTION } = AttributeProto.AttributeType;
export const { FLOAT, INT8, INT32, INT64 } = TensorProto.DataType;
const { UINT8 } = TensorProto.DataType;

/** ONNX Runtime's own operators, which are not in the ONNX standard. */
const RUNTIME_OPERATORS = ['DynamicQuantizeMatMul', 'MatMulIntegerToFloat', 'MultiHeadAttention'];

/** The name of a tensor in a graph. */
export type Value = string;
/** Stands for an optional input that is left out. */
export const ABSENT: Value = '';

type Attributes = Record<string, number | number[]>;
type Data = Float32Array | Int8Array | Uint8Array | BigInt64Array;

function typeOf(data: Data) {
  if (data instanceof Float32Array) return FLOAT;
  if (data instanceof BigInt64Array) return INT64;
  return data instanceof Int8Array ? INT8 : UINT8;
}

function attributeOf([name, value]: [string, number | number[]]): Onnx.IAttributeProto {
  if (Array.isArray(value)) return { name, type: INTS, ints: value };
  return Number.isInteger(value) ? { name, type: INT, i: value } : { name, type: FRACTION, f: value };
}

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

  output(name: string, value: Value, elemType = FLOAT): Value {
    this.#nodes.push({ opType: 'Identity', input: [value], output: [name] });
    this.#outputs.push({ name, type: { tensorType: { elemType } } });
    return value;
  }

  constant(data: Data, dims = [data.length]): Value {
    const name = `c${this.#constants.length}`;
    const rawData = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
    this.#constants.push({ name, dims, dataType: typeOf(data), rawData });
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

  opWithTwoOutputs(type: string, inputs: Value[], attributes: Attributes = {}): [Value, Value] {
    const name = `v${this.#nodes.length}`;
    const outputs: [Value, Value] = [`${name}a`, `${name}b`];
    this.#add(type, inputs, outputs, attributes);
    return outputs;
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
    const attribute = Object.entries(attributes).map(attributeOf);
    const domain = RUNTIME_OPERATORS.includes(opType) ? 'com.microsoft' : '';
    this.#nodes.push({ opType, input, output, attribute, domain });
  }
}
