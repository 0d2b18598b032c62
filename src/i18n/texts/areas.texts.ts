import { defineTexts } from '../define-texts';

export const { useTexts: useAreaTexts } = defineTexts('areas', {
  en: {
    areas: 'Areas and QR labels',
    noAreas:
      'Add the rooms or floors that get cleaned. Each gets a QR label to put up.',
    add: 'Add area',
    addAnother: 'Save and add another',
    added: '{{name}} added',
    edit: 'Edit area',
    name: 'Name',
    size: 'Size',
    sqft: 'sq ft',
    printAll: 'Print all labels',
    print: 'Print label',
    paper: 'Paper size',
    paper_letter: 'Letter',
    paper_a4: 'A4',
    share: 'Share image',
    labelOf: 'QR label of {{name}}',
    replace: 'Replace code',
    replaceHint:
      'The label that is up now stops working. Print the new one and put it in its place.',
    replaced: 'Code replaced. Print the new label.',
    remove: 'Remove area',
    removeHint:
      "Its items are taken off this site's checklists. Past visits keep them.",
    removed: 'This area was removed.',
  },
  es: {
    areas: 'Áreas y etiquetas QR',
    noAreas:
      'Agrega los cuartos o pisos que se limpian. Cada uno recibe una etiqueta QR para pegar.',
    add: 'Agregar área',
    addAnother: 'Guardar y agregar otra',
    added: 'Se agregó {{name}}',
    edit: 'Editar área',
    name: 'Nombre',
    size: 'Superficie',
    sqft: 'pies²',
    printAll: 'Imprimir etiquetas',
    print: 'Imprimir etiqueta',
    paper: 'Tamaño del papel',
    paper_letter: 'Carta',
    paper_a4: 'A4',
    share: 'Compartir imagen',
    labelOf: 'Etiqueta QR de {{name}}',
    replace: 'Reemplazar código',
    replaceHint:
      'La etiqueta actual dejará de funcionar. Imprime la nueva y pégala en su lugar.',
    replaced: 'Código reemplazado. Imprime la etiqueta nueva.',
    remove: 'Eliminar área',
    removeHint:
      'Sus tareas se quitan de las listas de este sitio. Las visitas pasadas las conservan.',
    removed: 'Esta área se eliminó.',
  },
});
