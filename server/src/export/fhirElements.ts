import type { Annotation, CodeableConcept, Quantity, Reference } from 'fhir/r4.d.ts';

export function toFullUrl(id: string): string {
  return `urn:uuid:${id}`;
}

export function createReference(id: string): Reference {
  return { reference: toFullUrl(id) };
}

/** FHIR forbids blank strings, and control characters other than tab and line breaks. */
export function toFhirString(text: string | null): string | undefined {
  return text?.replace(/[^\P{Cc}\t\r\n]/gu, ' ').trim() || undefined;
}

export function createNotes(note: string | null): Annotation[] | undefined {
  const text = toFhirString(note);
  return text === undefined ? undefined : [{ text }];
}

export function createLoincConcept(code: string, text?: string): CodeableConcept {
  return { coding: [{ system: 'http://loinc.org', code }], text };
}

export function createCategories(code: string): CodeableConcept[] {
  const system = 'http://terminology.hl7.org/CodeSystem/observation-category';
  return [{ coding: [{ system, code }] }];
}

export function createQuantity(value: number, unit: string, ucumCode: string): Quantity {
  return { value, unit, system: 'http://unitsofmeasure.org', code: ucumCode };
}
