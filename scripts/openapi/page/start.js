globalThis.SwaggerUIBundle({ url: '/api/docs-json', dom_id: '#routes', deepLinking: true });
