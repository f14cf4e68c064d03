export interface PreviewOptions {
  sampleProjectCount: number;
  hasExtremeSamples: boolean;
  currencyCode: string;
  firstWeekday: number;
  textScale: number;
  shouldFailOpen: boolean;
  shouldFailWrites: boolean;
  shouldFailRender: boolean;
  baselineRowCount: number;
}

let cachedOptions: PreviewOptions | undefined;

/** Reads the URL once, because the router drops its parameters on navigation. */
export function getPreviewOptions(): PreviewOptions {
  if (cachedOptions) return cachedOptions;
  const parameters = new URLSearchParams(window.location.search);
  cachedOptions = {
    sampleProjectCount: Number(parameters.get('sample')),
    hasExtremeSamples: parameters.has('extreme'),
    currencyCode: parameters.get('currency') ?? 'USD',
    firstWeekday: Number(parameters.get('firstWeekday') ?? 1),
    textScale: Number(parameters.get('textScale') ?? 1),
    shouldFailOpen: parameters.has('failOpen'),
    shouldFailWrites: parameters.has('failWrites'),
    shouldFailRender: parameters.has('failRender'),
    baselineRowCount: Number(parameters.get('baseline')),
  };
  return cachedOptions;
}
