import { parse } from 'yaml';
import { z } from 'zod';
import type { ModelFile } from './model-file.ts';

/** Older files lack the options that came later. */
const off = z.literal([false, 0, '']).optional();

/** The options that change the network, with the one value of each that all of Mozilla's models have. */
const options = z.object({
  'enc-depth': z.int().positive(),
  'dec-depth': z.int().positive(),
  'transformer-heads': z.int().positive(),
  type: z.literal('transformer'),
  'transformer-decoder-autoreg': z.literal('rnn'),
  'dec-cell': z.literal('ssru'),
  'transformer-ffn-activation': z.literal('relu'),
  'transformer-ffn-depth': z.literal(2),
  'transformer-decoder-ffn-depth': z.literal([0, 2]).optional(),
  // Dropout, add, normalise.
  'transformer-postprocess': z.literal('dan'),
  'transformer-postprocess-emb': z.literal('d'),
  'transformer-tied-layers': z.tuple([]).optional(),
  'transformer-preprocess': off,
  'transformer-postprocess-top': off,
  'transformer-no-affine': off,
  'transformer-no-bias': off,
  'transformer-no-projection': off,
  'transformer-pool': off,
  'transformer-rnn-projection': off,
  'transformer-train-position-embeddings': off,
  'layer-normalization': off,
  'output-omit-bias': off,
  'factors-dim-emb': off,
  'lemma-dim-emb': off,
  'right-left': off,
  ulr: off,
});

export interface Architecture {
  encoderLayers: number;
  decoderLayers: number;
  heads: number;
  width: number;
  /** Names of tensors. The target's embeddings are the output layer's weights too. */
  embeddings: { source: string; target: string };
}

export function architectureOf(file: ModelFile): Architecture {
  const { data, error } = options.safeParse(parse(file.text('special:model.yml')));
  if (error) throw new Error(`its ${error.issues.map(({ path }) => path[0]).join(', ')} is not as in Mozilla's models`);
  if (['W', 'Wt'].some((weight) => file.has(`decoder_ff_logit_out_${weight}`))) {
    throw new Error('its output layer is not tied to its embeddings');
  }
  const embeddings = file.has('Wemb')
    ? { source: 'Wemb', target: 'Wemb' }
    : { source: 'encoder_Wemb', target: 'decoder_Wemb' };
  return {
    encoderLayers: data['enc-depth'],
    decoderLayers: data['dec-depth'],
    heads: data['transformer-heads'],
    width: file.shape(embeddings.target)[1],
    embeddings,
  };
}
