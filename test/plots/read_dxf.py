"""Prints what ezdxf finds in a DXF, as JSON."""
import json
import sys

import ezdxf
from ezdxf.lldxf.encoding import decode_dxf_unicode

drawing = ezdxf.readfile(sys.argv[1])
audit = drawing.audit()
lines = {}
for line in drawing.modelspace().query("POLYLINE"):
    points = [[point.x, point.y] for point in line.points()]
    lines.setdefault(line.dxf.layer, []).append(points + points[: int(line.is_closed)])
texts = drawing.modelspace().query('TEXT[layer=="TEXT"]')
found = {
    "version": drawing.dxfversion,
    "faults": [fault.message for fault in audit.errors + audit.fixes],
    "layers": [layer.dxf.name for layer in drawing.layers],
    "lines": lines,
    "texts": [decode_dxf_unicode(text.plain_text()) for text in texts],
}
print(json.dumps(found))
